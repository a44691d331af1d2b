import { activitySchema } from '../../domain/clientSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { HttpError } from '../../utils/HttpError.js';
import { CLIENT_PARENT, getParent } from './editRecords.js';

/** @type {import('./editRecords.js').Resource} */
export const activityResource = {
  recordType: 'activities',

  assertEditable: activity => {
    if (activity.type === 'system') {
      throw new HttpError(
        409,
        'system_activity',
        'This entry was recorded automatically and cannot be changed.',
      );
    }
  },

  buildFields: async (write, input, current) => {
    const client = await getParent(write, CLIENT_PARENT, input, current);
    const { type, text, at } = validateInput(activitySchema, input);
    if (type === 'system') {
      throw new ValidationError('type', 'Choose call, visit, email or note.');
    }
    return {
      clientId: client.id,
      type,
      text,
      at: at ?? current?.at ?? write.now,
      userId: current?.userId ?? write.user.id,
      userName: current?.userName ?? write.user.displayName,
    };
  },
};
