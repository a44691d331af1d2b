import axios from 'axios';

const sendOverHttp = axios.getAdapter('http');

const failRequest = code =>
  Promise.reject(Object.assign(new Error(code), { code }));

const GATEWAY_PROBLEM = {
  status: 503,
  headers: {},
  data: { code: 'service_unavailable', detail: 'Try again.' },
};

const FAULTS = {
  droppedRequest: () => failRequest('ECONNRESET'),

  lostResponse: config =>
    sendOverHttp(config).then(() => failRequest('ETIMEDOUT')),

  errorAfterCommit: config =>
    sendOverHttp(config).then(() => ({ ...GATEWAY_PROBLEM })),

  captivePortal: async (config, { random }) => ({
    status: random.pickItem([200, 401, 404, 511]),
    headers: { 'content-type': 'text/html' },
    data: '<html>Sign in to Wi-Fi</html>',
  }),

  lateDelivery(config, { delayedRequests }) {
    delayedRequests.push(() => sendOverHttp(config));
    return failRequest('ETIMEDOUT');
  },
};

/** An axios adapter's work: sends `config` while the schedule goes on around it. */
export const sendWithFaults = async (config, schedule) => {
  const { random } = schedule;
  if (!schedule.hasFaults) {
    return sendOverHttp(config);
  }
  await schedule.interleaveStep();
  try {
    if (!random.isChosen(schedule.faultProbability)) {
      return await sendOverHttp(config);
    }
    const faultName = random.pickItem(Object.keys(FAULTS));
    schedule.countEvent(faultName);
    return await FAULTS[faultName](config, schedule);
  } finally {
    await schedule.interleaveStep();
  }
};
