import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spotOf, type Spot } from '../../../core/home/roomViews';
import { describeSpot, startingSpots } from '../../../core/scan/describe';
import { labelsOf } from '../../../core/scan/labels';
import { buildModel, type Model } from '../../../core/scan/model';
import {
  cameraShowing,
  isOnShow,
  nudged,
  surfaceAt,
  type Direction,
} from '../../../core/scan/pick';
import { loadScan } from '../../../core/scan/storedScans';
import type { Vec } from '../../../core/scan/vectors';
import { project, viewOf, type ScreenPoint } from '../../../core/scan/view';
import { useDevice } from '../../../state/home';
import { Notice } from '../../../ui/Notice';
import { useAsk } from '../../../ui/sheets';
import { fontSizeOf, useTheme } from '../../../ui/theme';
import { useToast } from '../../../ui/toasts';
import { spotInWords } from '../spotInWords';
import { CameraTools } from './CameraTools';
import { isInFrame, markerSize, shownFirst, spreadMarkers } from './markers';
import { ModelDrawing } from './ModelDrawing';
import { PinLayer } from './PinLayer';
import { ShownPin, SpotControls } from './SpotControls';
import { Stage } from './Stage';
import type { ViewerProps } from './types';
import { useCamera } from './useCamera';

type Props = ViewerProps & { scanId: string };

export function ScanView(props: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [model, setModel] = useState<Model | 'loading' | 'missing'>('loading');
  useEffect(() => {
    void loadScan(files, props.scanId).then((scan) =>
      setModel(scan.ok ? buildModel(scan.value) : 'missing'),
    );
  }, [files, props.scanId]);

  if (model === 'loading') return <View style={props.size} />;
  if (model === 'missing') return <Notice message={t('room.view.scanMissing')} />;
  return <ModelView {...props} model={model} />;
}

function ModelView({ model, scanId, ...props }: Props & { model: Model }): ReactNode {
  const { size, pins, shownPin, placing } = props;
  const { t } = useTranslation();
  const { scale } = useTheme();
  const ask = useAsk();
  const toast = useToast();
  const spot = placing?.spot;
  const { view, setCamera, gestures } = useCamera(model, size, spot ?? shownPin);

  const inWords = useMemo(() => {
    const known = new WeakMap<Spot | Vec, string>();
    return (at: Spot | Vec): string => {
      const words = known.get(at) ?? spotInWords(t, describeSpot(model.scan, spotOf(at)));
      known.set(at, words);
      return words;
    };
  }, [t, model]);
  const choose = (point: Vec): void => placing?.onSpot({ viewId: scanId, ...point });

  function chooseAt(at: ScreenPoint): void {
    const hit = surfaceAt(view, at);
    if (hit) choose(hit.point);
    else toast(t('room.pin.missed'));
  }

  async function chooseFromList(): Promise<void> {
    const places = new Map(startingSpots(model.scan).map((point) => [inWords(point), point]));
    const point = await ask({
      title: t('room.pin.startQuestion'),
      answers: [...places].map(([label, value]) => ({ label, value })),
    });
    if (!point) return;
    const camera = cameraShowing(model, point);
    const seen = viewOf(model, camera, size);
    setCamera(camera);
    choose(surfaceAt(seen, project(seen, point))?.point ?? point);
  }

  function nudge(from: Vec, direction: Direction): boolean {
    // From a side that hides the spot, a step would land on whatever hides it.
    const isInSight = isOnShow(view, from) && isInFrame(project(view, from), size, markerSize / 2);
    const camera = isInSight ? null : cameraShowing(model, from);
    if (camera) setCamera(camera);
    const to = nudged(camera ? viewOf(model, camera, size) : view, from, direction);
    if (to) choose(to);
    return to !== null;
  }

  const markers = spreadMarkers(
    shownFirst(pins, shownPin),
    (pin) => project(view, spotOf(pin)),
    size,
  );
  const target = spot ? project(view, spotOf(spot)) : null;
  const fontSize = fontSizeOf('small', Math.min(scale, 1.4));
  const taken = [target, ...markers.map(({ tag }) => tag)].flatMap((at) =>
    at ? { ...at, width: markerSize, height: markerSize } : [],
  );
  const names = useMemo(() => t('room.scan.things', { returnObjects: true }), [t]);
  const labels = labelsOf(view, { nameOf: (kind) => names[kind], fontSize }, taken);

  return (
    <>
      <Stage
        {...props}
        {...gestures}
        onTap={placing ? chooseAt : gestures.onTap}
        picture={<ModelDrawing view={view} labels={labels} fontSize={fontSize} />}
      >
        <PinLayer
          {...props}
          markers={markers}
          target={target}
          inWords={inWords}
          isBehind={(pin) => !isOnShow(view, spotOf(pin))}
        />
      </Stage>
      {shownPin ? <ShownPin pin={shownPin} words={inWords(shownPin)} /> : null}
      {placing ? (
        <SpotControls
          spot={placing.spot}
          inWords={inWords}
          onStart={chooseFromList}
          onNudge={(from, direction) => nudge(spotOf(from), direction)}
        />
      ) : null}
      <CameraTools
        model={model}
        setCamera={setCamera}
        onZoom={gestures.onZoom}
        onReset={gestures.onReset}
      />
    </>
  );
}
