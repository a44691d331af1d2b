import { formatMoney, formatNumber } from '../../../backend/domain/formatting';

export const formatDiscount = ({ discount, currency }) =>
  `−${formatMoney(discount, currency)}`;

export const formatTaxLabel = ({ taxRatePct }) =>
  taxRatePct > 0 ? `Tax ${formatNumber(taxRatePct)}%` : 'Tax';

export const formatDepositLabel = ({ depositPct }) =>
  depositPct > 0 ? `Deposit ${formatNumber(depositPct)}%` : 'Deposit';
