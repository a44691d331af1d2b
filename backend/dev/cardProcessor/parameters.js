import { array, boolean, number, object, string } from 'yup';
import { StripeApiError } from './StripeApiError.js';

// Each schema is the supported part of the SDK interface of the same name. As at
// Stripe, an unknown parameter is refused.
const createSchema = fields => object(fields).exact().default(undefined);

const createRequiredSchema = fields => createSchema(fields).required();

const collectorSchema = string().oneOf(['application', 'stripe']).required();

const PARAMETER_SCHEMAS = {
  AccountCreateParams: createRequiredSchema({
    contact_email: string().email().required(),
    display_name: string(),
    identity: createRequiredSchema({ country: string().length(2).required() }),
    dashboard: string().oneOf(['express', 'full', 'none']).required(),
    defaults: createRequiredSchema({
      responsibilities: createRequiredSchema({
        fees_collector: collectorSchema,
        losses_collector: collectorSchema,
      }),
    }),
    configuration: createRequiredSchema({
      merchant: createRequiredSchema({
        capabilities: createRequiredSchema({
          card_payments: createRequiredSchema({
            requested: boolean().required(),
          }),
        }),
      }),
    }),
  }),

  AccountLinkCreateParams: createRequiredSchema({
    account: string().required(),
    use_case: createRequiredSchema({
      type: string().oneOf(['account_onboarding']).required(),
      account_onboarding: createRequiredSchema({
        refresh_url: string().required(),
        return_url: string(),
      }),
    }),
  }),

  SessionCreateParams: createRequiredSchema({
    mode: string().oneOf(['payment']).required(),
    allowed_payment_method_types: array(string().oneOf(['card'])),
    adaptive_pricing: createSchema({ enabled: boolean() }),
    client_reference_id: string().max(200),
    customer_email: string().email(),
    line_items: array(
      createRequiredSchema({
        quantity: number().integer().positive().required(),
        price_data: createRequiredSchema({
          currency: string()
            .matches(/^[a-z]{3}$/)
            .required(),
          unit_amount: number().integer().min(0).required(),
          product_data: createRequiredSchema({ name: string().required() }),
        }),
      }),
    )
      .length(1)
      .required(),
    payment_intent_data: createSchema({ description: string() }),
    expires_at: number().integer(),
    success_url: string().required(),
    cancel_url: string(),
  }),

  RefundCreateParams: createRequiredSchema({
    payment_intent: string().required(),
    amount: number().integer().positive(),
    metadata: object(),
  }),
};

export const parseParameters = (interfaceName, body) => {
  try {
    return PARAMETER_SCHEMAS[interfaceName].validateSync(body);
  } catch (error) {
    const code = error.type === 'exact' ? 'parameter_unknown' : undefined;
    throw new StripeApiError(400, code, error.message);
  }
};
