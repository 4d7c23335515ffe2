/* global document */
for (const button of document.querySelectorAll('.test-cards button')) {
  button.addEventListener('click', () => {
    for (const [name, value] of Object.entries(button.dataset)) {
      const input = document.getElementById(name);
      input.value = value;
      input.setAttribute('aria-invalid', 'false');
      document.getElementById(`${name}-error`).textContent = '';
    }
  });
}
