import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource, PickedPhoto, PickProblem } from '../../core/capabilities/photos';
import { storePhoto, type PhotoProblem } from '../../core/home/photos';
import type { Photo } from '../../core/home/types';
import { useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';

type Props = {
  /** How many more photos fit. */
  room: number;
  /** What to say when more than that are offered. */
  tooMany: string;
  /** Called for each photo once its files are written. Commit a record that needs it. */
  onPhoto(photo: Photo): unknown;
  /** Android may close the app behind the camera, so save what was typed first. */
  beforePicking?(): Promise<unknown>;
  /** Hands over the work under way, so that saving can wait for it. */
  onAdding?(work: Promise<void>): void;
};

type Problem = Exclude<PickProblem, 'cancelled' | 'noSpace'> | PhotoProblem | 'tooMany';

/** "Take photo" and "Choose photo", with their progress and problems. It also takes dropped photos. */
export function PhotoButtons(props: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { photos, links } = store.device;
  const [progress, setProgress] = useState<{ done: number; count: number } | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const latest = useRef(props);
  latest.current = props;
  const queue = useRef(Promise.resolve());

  const add = useCallback(
    (picked: PickedPhoto[]) => {
      const addAll = async (): Promise<void> => {
        let { room } = latest.current;
        setProblem(null);
        for (const [done, photo] of picked.entries()) {
          setProgress({ done, count: picked.length });
          const stored = room > 0 ? await storePhoto(store, photo) : await photo.release();
          if (stored?.ok) {
            room -= 1;
            await latest.current.onPhoto(stored.value);
          } else setProblem(stored?.reason ?? 'tooMany');
        }
        setProgress(null);
      };
      queue.current = queue.current.then(addAll);
      latest.current.onAdding?.(queue.current);
      return queue.current;
    },
    [store],
  );
  useFocusEffect(useCallback(() => photos.onDropped?.(add), [photos, add]));

  async function pick(source: PhotoSource): Promise<void> {
    // A browser opens its picker only straight after a tap, so this must be quick.
    await props.beforePicking?.();
    const picked = await photos.pick(source, props.room);
    if (picked.ok) return add(picked.value);
    if (picked.reason === 'cancelled') return;
    setProblem(picked.reason === 'noSpace' ? 'noSpaceForPhoto' : picked.reason);
  }

  return (
    <>
      {progress ? (
        <Progress
          label={t('common.addingPhotos', { count: progress.count })}
          share={(progress.done + 0.5) / progress.count}
        />
      ) : null}
      {props.room > 0 ? (
        <ButtonRow>
          <Button icon={Camera} label={t('common.takePhoto')} onPress={() => pick('camera')} />
          <Button icon={Images} label={t('common.choosePhoto')} onPress={() => pick('library')} />
        </ButtonRow>
      ) : null}
      <Notice message={problem === 'tooMany' ? props.tooMany : problem && t(`problems.${problem}`)}>
        {problem === 'cameraDenied' && links.openSettings ? (
          <Button label={t('common.openSettings')} onPress={links.openSettings} />
        ) : null}
      </Notice>
    </>
  );
}
