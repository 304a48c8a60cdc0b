import { brandColour } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/field';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import type { FieldBinding } from '../../../hooks/use-form';
import { OFFERED } from '../../../theme/offered-colours';
import { radius, size, space, ThemeContext, themeFor } from '../../../theme/theme';

/** A colour's code, some ready ones, and how it will read in each theme. */
export function ColourField(field: FieldBinding<string>): ReactNode {
  const { t } = useTranslation('staff');
  const colour = brandColour.safeParse(field.value).data;
  return (
    <Column gap={space.s}>
      <Field
        label={t('field.colour')}
        hint={t('provider.colourHint')}
        autoCapitalize="none"
        {...field}
      />
      <ThemeContext value={themeFor('light')}>
        <Row wrap gap={space.s}>
          {(Object.keys(OFFERED) as (keyof typeof OFFERED)[]).map(name => (
            <Touchable
              key={name}
              role="button"
              aria-label={t(`provider.colours.${name}`)}
              style={[styles.swatch, { backgroundColor: OFFERED[name] }]}
              onPress={() => field.onChange(OFFERED[name])}
            >
              {colour === OFFERED[name] && <Icon name="check" tone="onFill" />}
            </Touchable>
          ))}
        </Row>
      </ThemeContext>
      <Row gap={space.s}>
        {(['light', 'dark'] as const).map(scheme => {
          const { card, line, fill, onFill, brand } = themeFor(scheme, colour).colours;
          return (
            <View
              key={scheme}
              style={[styles.sample, { backgroundColor: card, borderColor: line }]}
            >
              <Text variant="label" style={{ color: brand }}>
                {t(`provider.sample.${scheme}`)}
              </Text>
              <Text variant="label" style={[styles.fill, { backgroundColor: fill, color: onFill }]}>
                {t('provider.sample.button')}
              </Text>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: { flex: 1, gap: space.s, padding: space.m, borderWidth: 1, borderRadius: radius.control },
  fill: { padding: space.s, borderRadius: radius.control, overflow: 'hidden', textAlign: 'center' },
});
