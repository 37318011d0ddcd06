import { useTranslation } from 'react-i18next';
import { overlongFields } from '../../core/home/items';
import type { Item } from '../../core/home/types';
import { limits } from '../../core/limits';
import { refuse, type Outcome } from '../../core/outcome';
import { hideCodesInEarlierPlaces } from '../../core/upkeep/earlierPlaces';
import { moveItem, pinsLeftBehind, tellsNewPlace, type NewPlace } from '../../core/upkeep/move';
import { useStore } from '../../state/home';
import { useSheet } from '../../ui/sheets';
import { useCodesInText } from '../item/useCodesInText';
import { OldPlaceQuestion } from './OldPlaceQuestion';
import type { FormProblem } from './useFormProblem';

/** Saves a move, after the questions that it raises. */
export function useSaveMove(item: Item): (place: NewPlace) => Promise<Outcome<void, FormProblem>> {
  const { t } = useTranslation();
  const store = useStore();
  const show = useSheet();
  const settleCodes = useCodesInText();

  async function askAboutOldPlace({ newPhotos }: NewPlace): Promise<string[] | null> {
    const pinCount = pinsLeftBehind(store.home, item.id).length;
    if (pinCount === 0 && item.photos.length === 0) return [];
    return show<string[]>({
      title: t('upkeep.move.tidyTitle'),
      content: (close) => (
        <OldPlaceQuestion
          photos={item.photos}
          mostKept={limits.itemPhotos - newPhotos.length}
          pinCount={pinCount}
          onAnswer={close}
        />
      ),
    });
  }

  return async (place) => {
    if (!tellsNewPlace(item, place)) return refuse('placeMissing');
    if (overlongFields(place).length > 0) return refuse('textTooLong');
    const removedPhotoIds = await askAboutOldPlace(place);
    if (!removedPhotoIds) return refuse('cancelled');
    // The old text is looked at too, since it cannot be edited once it is an earlier place.
    const settled = await settleCodes(item.id, { now: place.whereText, old: item.whereText });
    if (!settled.ok) return settled;

    const { texts, code, newCodes } = settled.value;
    const move = { ...place, whereText: texts.now, removedPhotoIds, code };
    return store.change((edit) => {
      const moved = moveItem(edit, item.id, move);
      hideCodesInEarlierPlaces(edit, item.id, newCodes);
      return moved;
    });
  };
}
