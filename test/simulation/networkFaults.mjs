import axios from 'axios';

const sendOverHttp = axios.getAdapter('http');

const deliverRequest = async (config, { company }) => {
  const response = await sendOverHttp(config);
  if (config.url.endsWith('/send')) {
    await company.waitForDeliveries();
  }
  return response;
};

const failRequest = code =>
  Promise.reject(Object.assign(new Error(code), { code }));

const GATEWAY_PROBLEM = {
  status: 503,
  headers: {},
  data: { code: 'service_unavailable', detail: 'Try again.' },
};

const FAULTS = {
  droppedRequest: () => failRequest('ECONNRESET'),

  lostResponse: (config, schedule) =>
    deliverRequest(config, schedule).then(() => failRequest('ETIMEDOUT')),

  errorAfterCommit: (config, schedule) =>
    deliverRequest(config, schedule).then(() => ({ ...GATEWAY_PROBLEM })),

  captivePortal: async (config, { random }) => ({
    status: random.pickItem([200, 401, 404, 511]),
    headers: { 'content-type': 'text/html' },
    data: '<html>Sign in to Wi-Fi</html>',
  }),

  lateDelivery(config, schedule) {
    schedule.delayedRequests.push(() => deliverRequest(config, schedule));
    return failRequest('ETIMEDOUT');
  },
};

/** An axios adapter's work: sends `config` while the schedule goes on around it. */
export const sendWithFaults = async (config, schedule) => {
  const { random } = schedule;
  if (!schedule.hasFaults) {
    return deliverRequest(config, schedule);
  }
  await schedule.interleaveStep();
  try {
    if (!random.isChosen(schedule.faultProbability)) {
      return await deliverRequest(config, schedule);
    }
    const faultName = random.pickItem(Object.keys(FAULTS));
    schedule.countEvent(faultName);
    return await FAULTS[faultName](config, schedule);
  } finally {
    await schedule.interleaveStep();
  }
};
