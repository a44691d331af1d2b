/** The production server, with its Stripe client pointed at the stand-in. */
import { runServer } from '../../config/runServer.js';

await runServer({ stripeEndpoint: JSON.parse(process.env.STRIPE_ENDPOINT) });
