import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { LockedOnLeaving } from '../codes/LockedOnLeaving';
import { useNavigator } from '../routes';
import { HandOverButtons } from './HandOverButtons';
import { listNames } from './listNames';
import { PdfPreview } from './PdfPreview';
import { useMadeGuide, type Making } from './useMadeGuide';

const failures = {
  nothingSelected: 'guide.nothingSelected',
  noSpace: 'guide.preview.noSpace',
  writeFailed: 'guide.preview.writeFailed',
  secretMissing: 'problems.secretMissing',
} as const;

export function GuidePreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const making = useMadeGuide();
  // After a reload the pass and the password are gone, and a guide without them is another guide.
  useEffect(() => {
    if (making.state === 'notOrdered') navigation.popTo('Tabs', { screen: 'Guide' });
  }, [making.state, navigation]);

  return (
    <Screen title={t('guide.preview.title')}>
      {making.state === 'making' ? (
        <Progress
          label={t('guide.preview.making')}
          share={making.share}
          onCancel={() => navigation.goBack()}
        />
      ) : null}
      {making.state === 'failed' ? <Notice message={t(failures[making.reason])} /> : null}
      {making.state === 'made' ? <Made {...making} /> : null}
    </Screen>
  );
}

function Made({ file, guide, password }: Extract<Making, { state: 'made' }>): ReactNode {
  const { t } = useTranslation();
  const cautions = [
    guide.codeCount > 0 && t('guide.preview.hasCodes', { count: guide.codeCount }),
    password && t('guide.preview.locked'),
  ];
  return (
    <>
      <Notice kind="done" message={t('guide.preview.ready', { count: guide.pageCount })} />
      {(['missingPictures', 'unreadableCodes'] as const).map((kind) =>
        guide[kind].length > 0 ? (
          <Notice
            key={kind}
            message={t(`guide.preview.${kind}`, { names: listNames(t, guide[kind]) })}
          />
        ) : null,
      )}
      <Notice kind="info" message={cautions.filter(Boolean).join(' ')} />
      <LockedOnLeaving isSecret={guide.codeCount > 0}>
        <HandOverButtons file={file} isLocked={password !== undefined} />
        <PdfPreview file={file} pageCount={guide.pageCount} password={password} />
      </LockedOnLeaving>
    </>
  );
}
