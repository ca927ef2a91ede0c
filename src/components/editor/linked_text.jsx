import {Fragment} from 'react';
import {Text} from 'react-native';
import {createStyles} from '../../theme';
import {groupLines, splitLinkedLines} from '../../utils/text_lines';
import {useServices} from '../hooks/use_store';
import {BODY_TEXT_PROPS, bodyStyles} from './body_style';

// Each line is a view of its own, so that a tap beside short text finds it.
// Longer notes share views between lines.
const TEXT_VIEW_LIMIT = 200;

// Gives an empty line its height.
const ZERO_WIDTH_SPACE = '\u200B';

/** Shows `text` with tappable `links`. A tap elsewhere reports the end of that line. */
export default function LinkedText({text, links, onLinePress}) {
  const styles = useStyles();
  const {links: linkService, toast} = useServices();

  async function openLink(url) {
    try {
      await linkService.openUrl(url);
    } catch {
      toast.show('No app on this phone can open that link');
    }
  }

  function renderSpan(span, index) {
    return span.url ? (
      <Text
        key={index}
        role="link"
        onPress={() => openLink(span.url)}
        style={styles.link}>
        {span.text}
      </Text>
    ) : (
      span.text
    );
  }

  function renderLine({end, spans}, index) {
    return (
      <Fragment key={end}>
        {index > 0 && '\n'}
        {spans.length === 0 ? (
          ZERO_WIDTH_SPACE
        ) : (
          <Text
            role="none"
            suppressHighlighting
            onPress={() => onLinePress(end)}>
            {spans.map(renderSpan)}
          </Text>
        )}
      </Fragment>
    );
  }

  const groups = groupLines(splitLinkedLines(text, links), TEXT_VIEW_LIMIT);
  return groups.map((lines, index) => (
    <Text
      key={index}
      role="none"
      suppressHighlighting
      onPress={() => onLinePress(lines.at(-1).end)}
      style={[bodyStyles.text, styles.text]}
      {...BODY_TEXT_PROPS}>
      {lines.map(renderLine)}
    </Text>
  ));
}

const useStyles = createStyles(({colors}) => ({
  text: {color: colors.text},
  link: {color: colors.link, textDecorationLine: 'underline'},
}));
