const roomWord =
  /^(the )?((main|master|front|back|spare|guest|upstairs|downstairs|small|big|\S+['’]s) )?((bed|bath|living|dining|laundry|utility|family|sitting|play|store|boiler|mud|box|spare|guest) ?room|kitchen|garage|basement|cellar|attic|loft|hall|hallway|landing|lounge|office|study|den|shed|garden|yard|porch|pantry|laundry|utility|toilet|nursery|entry|entryway|conservatory|workshop|outside|upstairs|downstairs)( \d)?$/i;

/** Whether text is the name of a room in most homes. */
export function isRoomWord(text: string): boolean {
  return roomWord.test(text);
}
