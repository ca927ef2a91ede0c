import Pin from 'lucide-react-native/icons/pin';
import {View} from 'react-native';
import Card from '../../components/card';
import {useServices} from '../../components/hooks/use_store';
import Icon from '../../components/icon';
import ScrollPage from '../../components/scroll_page';
import SectionLabel from '../../components/section_label';
import Text from '../../components/text';
import HelpStep from '../../components/widget_help/help_step';
import SampleWidgets from '../../components/widget_help/sample_widgets';
import {STEPS_BY_PLATFORM} from '../../components/widget_help/steps';
import {createStyles, GUTTER} from '../../theme';

export default function WidgetHelpScreen() {
  const styles = useStyles();
  const {widgetBridge} = useServices();
  return (
    <ScrollPage title="Widgets">
      <SampleWidgets />
      <Text variant="subhead" color="secondaryText" style={styles.summary}>
        Keep a folder or a note on your home screen. Tap the widget to open it.
      </Text>
      <SectionLabel title="How to add a widget" />
      <Card isDivided>
        {STEPS_BY_PLATFORM[widgetBridge.platform].map((step, index) => (
          <HelpStep key={step.title} number={index + 1} {...step} />
        ))}
      </Card>
      <Card style={styles.tip}>
        <Icon icon={Pin} color="accentText" size={20} />
        <View style={styles.tipText}>
          <Text variant="subhead" weight="semibold">
            Looking for an older note?
          </Text>
          <Text variant="subhead">
            You can choose any folder or recent note. Pin an older note to make
            it available too.
          </Text>
        </View>
      </Card>
    </ScrollPage>
  );
}

const useStyles = createStyles(({colors}) => ({
  summary: {paddingHorizontal: 4, paddingTop: 12, paddingBottom: 8},
  tip: {
    flexDirection: 'row',
    gap: 12,
    marginTop: GUTTER,
    padding: GUTTER,
    backgroundColor: colors.accentTint,
  },
  tipText: {flex: 1, gap: 2},
}));
