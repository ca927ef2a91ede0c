import {StyleSheet} from 'react-native';
import {fontSize, GUTTER} from '../../theme';

export const BODY_GUTTER = GUTTER + 4;

// The input and the reading view share these, so that text does not shift
// between them.

export const BODY_TEXT_PROPS = {textBreakStrategy: 'simple'};

export const bodyStyles = StyleSheet.create({
  text: {
    fontSize: fontSize.body,
    lineHeight: 26,
    padding: 0,
    // iOS pads the top of a multiline input unless paddingTop itself is set.
    paddingTop: 0,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
});
