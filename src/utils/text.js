/** Splits `18 Cedar Ct, Dublin, OH` into `18 Cedar Ct` and `Dublin, OH`. */
export const splitAddress = address => {
  const [street, ...localityParts] = address.split(',');
  return { street, locality: localityParts.join(',').trim() };
};
