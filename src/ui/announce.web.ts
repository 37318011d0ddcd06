const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.dataset.announcer = '';
Object.assign(region.style, {
  position: 'fixed',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
});
document.body.append(region);

const millisecondsToBeHeard = 1000;

/** Has the screen reader say something. A new node each time, so that a repeat is spoken too. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), millisecondsToBeHeard);
}
