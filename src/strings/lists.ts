import { limits } from '../core/limits';

const most = (count: number): string => count.toLocaleString('en');

export const lists = {
  import: {
    title: 'Bring in a list',
    intro: 'Use a list you already have. You will see what is in it before anything is saved.',
    openFile: 'Open a file',
    fileKinds: 'An Excel or CSV file. Files from Homebox, Sortly and Home Guide work too.',
    typeLabel: 'Or paste a list',
    typeHint: 'One thing on each line, such as: Spare key, Kitchen, top drawer',
    typeNothing: 'Paste or type some lines first.',
    readTyped: 'Read these lines',
    reading: 'Reading your list',
    saving: 'Bringing in your list',
    done: 'Your list is in.',
    nothingNew: 'Everything in this list was here already. Nothing was changed.',
    goHome: 'See my home',
    another: 'Bring in another list',
  },
  counts: {
    add_one: '{{count, number}} new item',
    add_other: '{{count, number}} new items',
    rooms_one: '{{count, number}} new room',
    rooms_other: '{{count, number}} new rooms',
    change_one: '{{count, number}} item you have will be updated',
    change_other: '{{count, number}} items you have will be updated',
    changed_one: '{{count, number}} item updated',
    changed_other: '{{count, number}} items updated',
    same_one: '{{count, number}} item is here already',
    same_other: '{{count, number}} items are here already',
    codes_one: '{{count, number}} code, which will be kept locked',
    codes_other: '{{count, number}} codes, which will be kept locked',
    replacedCodes_one:
      '{{count, number}} saved code will be replaced if the list has a different one',
    replacedCodes_other:
      '{{count, number}} saved codes will be replaced if the list has different ones',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
  },
  preview: {
    title: 'Check your list',
    confirm: 'Bring it in',
    chooseAnother: 'Use a different list',
    columns: 'Where each part goes',
    moreColumns_one: 'Show {{count, number}} more column',
    moreColumns_other: 'Show {{count, number}} more columns',
    unnamedColumn: 'Column {{number}}',
    columnGoes: 'Goes to: {{role}}',
    columnQuestion: 'What is in “{{column}}”?',
    secretWarning: 'This column seems to hold codes. Only “Code” keeps them locked.',
    hasHeadings: 'The first row holds headings',
    letters: 'Letters look wrong?',
    lettersQuestion: 'Which one looks right?',
    problems_one: '{{count, number}} thing to check',
    problems_other: '{{count, number}} things to check',
    moreProblems: 'Show all {{total, number}}',
    backToList: 'Back to the list',
    items: 'What is in the list',
    row: 'Row {{row}}: {{problem}}',
    sheetRow: '{{sheet}}, row {{row}}: {{problem}}',
    sheet: '{{sheet}}: {{problem}}',
    effects: { add: 'New', change: 'Will be updated', same: 'Here already' },
    hasCode: 'Has a code',
    mask: '••••••',
  },
  moveCodes: {
    title_one: 'One row seems to hold a code',
    title_other: '{{count, number}} rows seem to hold codes',
    message: 'Anyone who sees your guide can read names and notes. The code field is kept locked.',
    move: 'Move to the code field',
    leave: 'Leave as typed',
  },
  roles: {
    name: 'Name',
    room: 'Room',
    where: 'Where is it',
    note: 'Note',
    code: 'Code',
    skip: 'Leave out',
    category: 'Category',
    alsoCalled: 'Also called',
    container: 'Kept in',
    parentRef: 'Kept in',
    lentTo: 'Lent to',
    favourite: 'Favorite',
    inGuide: 'Include in guide',
    codeInGuide: 'Include code in guide',
    roomInGuide: 'Include room in guide',
    task: 'Reminder',
    repeat: 'How often',
    dueDay: 'Reminder day',
    startDay: 'First reminder day',
    checkedAt: 'Last checked',
    photos: 'Photos',
    id: 'Finding duplicates',
    ref: 'Finding duplicates',
    entryType: 'Telling items from folders',
  },
  problems: {
    noName: 'It has no name, so it is left out.',
    tooManyCellsNearCode:
      'It has more cells than there are headings, so we cannot tell which is the code. It is left out. Look for a stray comma.',
    codeTooLong: `Its code is over ${limits.code} letters. The item comes in without it.`,
    noteCut: `Its note would be over ${most(limits.note)} letters. The end of it is left out.`,
    sheetSkipped: 'The sheet “{{subject}}” is hidden or has no headings, so it is left out.',
    photoMissing: `A photo is missing or too large, or there are more than ${limits.itemPhotos}. The item comes in without it.`,
    photosNotIncluded:
      'The photos are not in this file. To get them too, open the whole .zip file.',
    lettersGuessed:
      'This file does not say how its letters are stored (its encoding), so we guessed. Check letters such as é. Saving it as “CSV UTF-8” is safest.',
    lettersDamaged:
      'Some letters from here on cannot be read (the encoding is wrong or mixed). Save the file as “CSV UTF-8” and open it again.',
    noHeadings:
      'We found no headings that we know, so we guessed what each column is. Please check them.',
    nameColumnGuessed: 'No column is called Name or Item, so “{{subject}}” is used for the name.',
    title: 'It is above the headings, so it is taken as a title and left out.',
    notAnItem: 'It is a folder or a total, not an item, so it is left out.',
    roomHeading: '“{{subject}}” is taken as the room of the rows under it.',
    tooManyCells:
      'It has more cells than there are headings. Look for a stray comma. Any extra text goes in the note.',
    tooFewCells:
      'It has fewer cells than there are headings. Check that each part is in the right place.',
    movedToNote: '“{{subject}}” is too long, so it is shortened. All of it goes in the note.',
    roomTooLong: '“{{subject}}” is too long to be a room, so it goes in “Where is it”.',
    notUnderstood: 'We could not use what is under “{{subject}}”, so it goes in the note.',
    codeLooksChanged:
      'Its code looks like a date or a formula. The spreadsheet may have changed it, so check it afterward.',
    codeInText: 'Its name, place or note seems to hold a code. You can move it to the code field.',
    containerNotFound:
      'We could not tell which thing in its room it is kept in, so that goes in the note.',
    tooManyFavourites: `You can have ${limits.favourites} favorites, so this will not be one.`,
    mayBeDouble: 'You have an item with this name in another place. This one is added as well.',
  },
  refusals: {
    listTooLarge: 'That list is too large. Split it into files of under 10 MB.',
    listEmpty: 'That list is empty. Choose another one.',
    notAList: 'That file is not a list we can read. Choose an Excel (.xlsx), CSV or TSV file.',
    otherSpreadsheet:
      'We cannot read that kind of spreadsheet. Save it as Excel (.xlsx) or CSV first.',
    lockedOrOldExcel:
      'That file has a password, or is an old .xls file. Save it as Excel (.xlsx) with no password.',
    damagedFile:
      'That file is damaged or could not be read. Save it again, then open the new copy.',
    unreadable: 'That file could not be read. Save it again, then open the new copy.',
    openQuote:
      'Row {{row}} has a quote mark (") that is not closed in the right place. Fix it or take it out, then try again.',
    tooManyRows: `That list has too many rows. A home can have ${most(limits.items)} items.`,
    tooManyColumns: 'Row {{row}} has more than 200 columns. Take some out, then try again.',
    noItems: 'No row has a name. Choose which column holds the names, or use a different list.',
    tooManyItems: `This list would take your home past ${most(limits.items)} items. Use a shorter one.`,
    tooManyRooms: `This list would make more than ${limits.rooms} rooms. Change the room column to “Where is it”.`,
    homeChanged:
      'Your home changed while you were checking. Look at the list again, then bring it in.',
    gateClosed: 'Codes need a screen lock or a PIN. Nothing was changed. Please try again.',
    photoDamaged:
      'A photo in this file is damaged. Nothing was changed. Open the spreadsheet by itself instead.',
    nothingToUndo: 'There is no list to undo.',
    undoFailed:
      'That list could not be undone. Nothing was changed. You can delete its items by hand.',
  },
  undo: {
    title: 'Your last list',
    summary: 'Brought in on {{when, moment}}',
    button: 'Undo this list',
    question: 'Undo this list?',
    message:
      'The items it added will be removed, and those it updated will go back to how they were. Anything you have changed since stays.',
    confirm: 'Undo it',
    done: 'The list has been undone.',
    kept_one:
      'The list has been undone. {{count, number}} item stays, because you changed it since.',
    kept_other:
      'The list has been undone. {{count, number}} items stay, because you changed them since.',
  },
  export: {
    title: 'Save as a spreadsheet',
    intro_one:
      'Makes an Excel file of your {{count, number}} item. You can change it and bring it back in.',
    intro_other:
      'Makes an Excel file of your {{count, number}} items. You can change it and bring it back in.',
    notABackup:
      'It is not a backup. It leaves out pins, room photos, 3D rooms and where things used to be.',
    empty: 'There is nothing to save yet. Add an item first.',
    withPhotos: 'Include photos',
    withPhotosDetail: 'Makes a .zip file with the spreadsheet and a folder of photos',
    withCodes: 'Include codes',
    codesWarning: 'Anyone who opens this file can read your codes. Store it safely.',
    fileName: 'Home Guide {{when, day}}',
    making: 'Making your spreadsheet',
    make: 'Make spreadsheet',
    again: 'Make another',
    done: 'Your spreadsheet is ready.',
    codesMissing_one:
      '{{count, number}} code could not be opened on this device, so it is not in the file.',
    codesMissing_other:
      '{{count, number}} codes could not be opened on this device, so they are not in the file.',
    photosMissing_one:
      '{{count, number}} photo is missing from this device, so it is not in the file.',
    photosMissing_other:
      '{{count, number}} photos are missing from this device, so they are not in the file.',
  },
} as const;
