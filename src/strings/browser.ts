export const browser = {
  otherTab: {
    title: 'Home Guide is open in another tab',
    why: 'To keep your things safe, it works in one tab or window at a time.',
    whatToDo: 'Close the other one, or choose “Use it here”. Nothing will be lost.',
    takeOver: 'Use it here',
  },
  cannotStore: {
    title: 'This window cannot save your things',
    why: 'It may be a private window, or your browser may be set to block site data.',
    whatToDo: 'Open Home Guide in an ordinary window, or let this site store data.',
  },
  tooOld: {
    title: 'This browser is too old for Home Guide',
    why: 'It cannot keep your things safely.',
    whatToDo: 'Update it, or open Home Guide in a new version of Chrome, Edge, Firefox or Safari.',
  },
  notSecure: {
    title: 'This address is not secure',
    why: 'Your browser will not let Home Guide save anything here.',
    whatToDo: 'Open Home Guide at an address that starts with https.',
  },
} as const;
