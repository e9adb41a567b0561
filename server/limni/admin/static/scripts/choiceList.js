// Filters a long list of choices by name, and names the checked ones below it.
const fieldset = document.querySelector('[data-choice-list]');
const searchInput = fieldset.querySelector('[type=search]');
const choices = [...fieldset.querySelectorAll('label')];

function buildSearchKey(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('’', "'").toLowerCase();
}

function filterChoices() {
  const words = buildSearchKey(searchInput.value).split(' ');
  for (const choice of choices) {
    const key = buildSearchKey(choice.textContent);
    choice.hidden = !words.every((word) => key.includes(word));
  }
}

function showSelection() {
  const names = choices
    .filter((choice) => choice.control.checked)
    .map((choice) => choice.textContent.trim());
  fieldset.querySelector('output').value = names.length > 0 ? `Chosen: ${names.join(' · ')}` : '';
}

searchInput.addEventListener('input', filterChoices);
// Enter in the filter would submit the surrounding form.
searchInput.addEventListener('keydown', (event) => {
  if (event.key === 'Enter') {
    event.preventDefault();
  }
});
fieldset.addEventListener('change', showSelection);
showSelection();

const firstCheckedChoice = choices.find((choice) => choice.control.checked);
firstCheckedChoice?.parentElement.scrollTo({ top: firstCheckedChoice.offsetTop });
