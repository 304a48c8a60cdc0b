import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { Text } from './text';

export function Initials({ name }: { name: string }): ReactNode {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="label" tone="brand" maxFontSizeMultiplier={1.2}>
        {words.map(word => [...word][0]?.toUpperCase()).join('')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colours.brandTint,
  },
}));
