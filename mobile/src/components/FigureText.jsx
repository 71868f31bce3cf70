import { StyleSheet, Text } from 'react-native';

import { AppText } from './AppText';

/** A date or a duration at display size, with its words smaller than its digits. */
export function FigureText({ text, tone }) {
  return (
    <AppText variant="display" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
      {text.split(/(\d+)/).map((part, index) => (
        <Text key={index} style={index % 2 === 0 && styles.word}>
          {part}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  word: { fontSize: 22 },
});
