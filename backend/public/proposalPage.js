// The page works without this script: the answer form then reloads it with the
// new totals and the dialog open. The server does all of the arithmetic.

const answerForm = document.getElementById('answer');
const acceptForm = document.querySelector('#accept form');
const totalError = document.getElementById('total-error');
const totalRegions = document.querySelectorAll('[data-live-total]');
const pagePath = answerForm.getAttribute('action');

const readSelection = (form = answerForm) =>
  new FormData(form)
    .getAll('selectedItemIds')
    .map(id => `selectedItemIds=${encodeURIComponent(id)}`)
    .join('&');

const fetchPage = async selection => {
  const response = await fetch(`${pagePath}?step=review&${selection}`);
  if (!response.ok) {
    throw new Error(`The proposal page returned status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html');
};

const showTotals = page => {
  if (!page.getElementById('answer')) {
    // The proposal was answered, replaced or expired in the meantime.
    location.assign(pagePath);
    return;
  }
  for (const region of totalRegions) {
    region.replaceChildren(...page.getElementById(region.id).childNodes);
    region.removeAttribute('aria-busy');
  }
};

const updateTotals = async () => {
  const selection = readSelection();
  totalRegions.forEach(region => region.setAttribute('aria-busy', 'true'));
  const page = await fetchPage(selection).catch(() => null);
  if (selection !== readSelection()) {
    return;
  }
  totalError.hidden = Boolean(page);
  if (page) {
    showTotals(page);
  }
};

const openAnswerDialog = event => {
  const areTotalsCurrent = readSelection(acceptForm) === readSelection();
  if (areTotalsCurrent) {
    document.getElementById(event.submitter.value).showModal();
    event.preventDefault();
  }
};

const reportViewWhenVisible = () => {
  if (document.visibilityState === 'visible') {
    navigator.sendBeacon(`${pagePath}/viewed`);
  } else {
    document.addEventListener('visibilitychange', reportViewWhenVisible, {
      once: true,
    });
  }
};

for (const checkbox of document.querySelectorAll('.option input')) {
  checkbox.addEventListener('change', updateTotals);
}
for (const dialog of document.querySelectorAll('dialog[open]')) {
  dialog.close();
  dialog.showModal();
}
answerForm.addEventListener('submit', openAnswerDialog);
reportViewWhenVisible();
