import {
  recordManualPayment,
  reverseManualPayment,
} from '../services/payments/manualPayments.js';
import { runRequestWrite } from './requestWrites.js';

export const recordPayment = async (request, response) => {
  const invoice = await runRequestWrite(request, write =>
    recordManualPayment(write, request.params.id, request.body),
  );
  response.status(201).json(invoice);
};

export const reversePayment = async (request, response) => {
  const invoice = await runRequestWrite(request, write =>
    reverseManualPayment(write, request.params.id, request.body),
  );
  response.json(invoice);
};
