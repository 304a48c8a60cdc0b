import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { PhotoThumb } from '../../../components/photo-thumb';
import { Text } from '../../../components/text';
import type { FieldBinding } from '../../../hooks/use-form';
import type { ProofHandle } from '../../../hooks/use-proof';
import { useAnnounce } from '../../../platform/announce';
import { canDropPhoto, usePhotoUri } from '../../../platform/photo';
import type { Photo } from '../../../platform/photo/types';
import { makeStyles, radius, space, useTheme } from '../../../theme/theme';
import type { ReceiptPhoto } from './use-receipt-photo';

const THUMB = 100;
/** With less room than this, as with large text, the words and buttons go under the photo. */
const WORDS = 130;

interface PhotoCardProps {
  field: FieldBinding<Photo | null>;
  source: ReceiptPhoto;
  disabled: boolean;
  /** Shows the photo being sent and read. */
  proof?: ProofHandle;
  children?: ReactNode;
}

export function PhotoCard({ field, source, disabled, proof, children }: PhotoCardProps): ReactNode {
  const { t } = useTranslation(['pay', 'proof', 'device']);
  const styles = useStyles();
  const { colours } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { uri, missing } = usePhotoUri(field.value);
  const photo = missing ? null : field.value;
  const { take, pick, pickPdf, preparing, dragging, failure } = source;
  const error = field.error ?? (missing ? t('photo.gone') : undefined);

  function status(): string {
    if (dragging) return t('photo.dropNow');
    if (preparing) return t('photo.preparing');
    if (photo) return t('photo.ready', { size: Math.ceil(photo.bytes / 1000) });
    return t(canDropPhoto && !take ? 'photo.dropHint' : 'photo.hint');
  }

  useAnnounce(failure ? t(`device:photo.${failure}`) : (error ?? (photo && status())));

  const button = {
    compact: true,
    variant: 'secondary',
    disabled: disabled || preparing,
    style: styles.button,
  } as const;
  return (
    <View ref={field.focusRef} tabIndex={-1} style={styles.anchor}>
      <Card gap={space.m} style={dragging && styles.dragging}>
        <Row wrap>
          {photo || preparing ? (
            <PhotoThumb uri={preparing ? undefined : uri} size={THUMB} />
          ) : (
            <View style={[styles.slot, Boolean(error) && styles.slotInvalid]}>
              <Icon name="image" size={28} tone={error ? 'bad' : 'quiet'} />
            </View>
          )}
          <Column gap={2} style={[styles.words, { flexBasis: WORDS * fontScale }]}>
            <Text variant="label">{t('photo.title')}</Text>
            <Text role="status" aria-live="polite" variant="caption" tone="quiet">
              {status()}
            </Text>
            {(proof?.status === 'uploading' || proof?.status === 'reading') && (
              <Row gap={6}>
                <ActivityIndicator aria-hidden size={14} color={colours.fill} />
                <Text variant="caption" tone="brand">
                  {t(`proof:reading.${proof.status}`, {
                    percent: Math.floor((proof.progress ?? 0) * 100),
                  })}
                </Text>
              </Row>
            )}
            <Row wrap gap={6} style={styles.buttons}>
              {take && (
                <Button
                  {...button}
                  label={t(photo ? 'photo.retake' : 'photo.take')}
                  onPress={take}
                />
              )}
              <Button
                {...button}
                icon={take ? undefined : 'image'}
                label={t(take ? 'photo.gallery' : photo ? 'photo.chooseAnother' : 'photo.choose')}
                onPress={pick}
              />
              {pickPdf && <Button {...button} label={t('photo.pdf')} onPress={pickPdf} />}
            </Row>
          </Column>
        </Row>
        {failure && <Banner tone="warning" message={t(`device:photo.${failure}`)} />}
        {failure === 'blocked' && (
          <Button
            variant="plain"
            label={t('photo.settings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
        {error && !preparing ? (
          <Text role="alert" aria-live="polite" variant="detail" tone="bad">
            {error}
          </Text>
        ) : null}
        {children}
      </Card>
      {source.view}
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  anchor: { borderRadius: radius.card },
  dragging: { backgroundColor: colours.brandTint, boxShadow: `0 0 0 2px ${colours.fill}` },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB,
    height: THUMB,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.quiet,
    borderRadius: radius.control,
    backgroundColor: colours.quietTint,
  },
  slotInvalid: { borderColor: colours.bad, backgroundColor: colours.badTint },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  buttons: { marginTop: 6 },
  button: { maxWidth: '100%' },
}));
