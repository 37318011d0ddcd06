import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportedFile } from '../../core/capabilities/files';
import { useDevice } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useProblem } from '../app/useProblem';

type Props = {
  file: ExportedFile;
  /** Leaves the screen's one filled button to something else. */
  isSecondary?: boolean;
  /** A phone cannot print a PDF that has a password. */
  isLocked?: boolean;
  onHandedOver?(): unknown;
};

const icons = { send: Share2, save: Download, print: Printer };

/** Share, Save and Print, as far as this device and this kind of file allow. */
export function HandOverButtons({ file, isSecondary, isLocked, onHandedOver }: Props): ReactNode {
  const { t } = useTranslation();
  const { share } = useDevice();
  const [problem, succeeded] = useProblem();
  const isPrintable = file.mimeType === 'application/pdf' && !isLocked;
  const ways = (['send', 'save', 'print'] as const).flatMap((way) => {
    const handOver = way === 'print' && !isPrintable ? null : share[way];
    return handOver ? [{ way, handOver }] : [];
  });
  return (
    <>
      <ButtonRow>
        {ways.map(({ way, handOver }, index) => (
          <Button
            key={way}
            kind={index === 0 && !isSecondary ? 'filled' : 'outlined'}
            icon={icons[way]}
            label={t(`guide.handOver.${way}`)}
            onPress={async () => succeeded(await handOver(file)) && onHandedOver?.()}
          />
        ))}
      </ButtonRow>
      <Notice message={problem} />
    </>
  );
}
