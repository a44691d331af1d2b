import { HttpError } from '../utils/HttpError.js';

export const requireCompany = (request, response, next) => {
  if (!request.scope.company) {
    throw new HttpError(
      403,
      'company_required',
      'Create or join a company first.',
    );
  }
  next();
};

export const requireRole = role => (request, response, next) => {
  if (request.scope.user.role !== role) {
    throw new HttpError(403, 'role_required', `Only an ${role} can do this.`);
  }
  next();
};
