import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { useSheet } from '../../ui/sheets';
import { useNavigator } from '../routes';
import { pinName, type NumberedPin } from './useRoomPins';

/** One button for all of a room's pins. It asks which only when there is a choice. */
export function ChangePinButton({ pins }: { pins: readonly NumberedPin[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const show = useSheet();
  if (pins.length === 0) return null;

  const askWhich = (): Promise<NumberedPin | null> =>
    show({
      title: t('room.pin.whichQuestion'),
      content: (close) =>
        pins.map((pin) => (
          <Row
            key={pin.id}
            title={pin.itemName}
            detail={pinName(t, pin)}
            onPress={() => close(pin)}
          />
        )),
    });

  async function change(): Promise<void> {
    const pin = pins.length === 1 ? pins[0] : await askWhich();
    if (pin) navigation.navigate('ChangePin', { pinId: pin.id });
  }

  return <Button kind="quiet" icon={MapPin} label={t('room.pin.changeAny')} onPress={change} />;
}
