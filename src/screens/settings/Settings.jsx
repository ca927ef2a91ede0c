import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../app.json';
import Card from '../../components/card';
import OptionCell from '../../components/cells/option_cell';
import {useScreenOpener} from '../../components/hooks/use_screen_opener';
import {useServices, useStore} from '../../components/hooks/use_store';
import Icon from '../../components/icon';
import {AppIcon} from '../../components/illustrations';
import ScrollPage from '../../components/scroll_page';
import SectionLabel from '../../components/section_label';
import ThemePicker from '../../components/settings/theme_picker';
import Text from '../../components/text';
import Toggle from '../../components/toggle';
import {formatNumber} from '../../utils/pluralize';

const BadgeSettings = observer(function BadgeSettings() {
  const {reminders, settings} = useStore();
  const {deviceSettings} = useServices();

  async function toggleBadge() {
    await settings.setBadgeEnabled(!settings.badgeEnabled);
    if (settings.badgeEnabled) {
      await reminders.requestPermission();
    }
  }

  return (
    <>
      <Card isDivided>
        <OptionCell
          role="switch"
          aria-checked={settings.badgeEnabled}
          title="Show badge"
          trailing={<Toggle isOn={settings.badgeEnabled} />}
          onPress={toggleBadge}
        />
        {settings.badgeEnabled && reminders.permission === 'denied' && (
          <OptionCell
            title="Allow notifications to see it"
            titleColor="accentText"
            trailing={<Icon icon={ChevronRight} color="accentText" size={18} />}
            onPress={() => deviceSettings.openAppSettings()}
          />
        )}
      </Card>
      <Text variant="caption" color="secondaryText" style={styles.footnote}>
        Counts notes that are due today or overdue and have their badge turned
        on. Right now: {formatNumber(reminders.badgeCount)}.
      </Text>
    </>
  );
});

function SettingsScreen() {
  const {settings} = useStore();
  const openScreen = useScreenOpener();
  return (
    <ScrollPage title="Settings">
      <SectionLabel title="Theme" />
      <ThemePicker value={settings.theme} onChange={settings.setTheme} />
      <SectionLabel title="App icon" style={styles.section} />
      <BadgeSettings />
      <SectionLabel title="Home screen" style={styles.section} />
      <Card>
        <OptionCell
          title="How to add a widget"
          trailing={
            <Icon icon={ChevronRight} color="secondaryText" size={18} />
          }
          onPress={() => openScreen('WidgetHelp')}
        />
      </Card>
      <View style={styles.about}>
        <AppIcon />
        <Text variant="subhead" weight="semibold" style={styles.appName}>
          Jotfold {version}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.tagline}>
          Free, with no account. Works offline.
        </Text>
      </View>
    </ScrollPage>
  );
}

export default observer(SettingsScreen);

const styles = StyleSheet.create({
  section: {marginTop: 12},
  footnote: {paddingHorizontal: 4, paddingTop: 8},
  about: {alignItems: 'center', marginTop: 'auto', paddingTop: 32},
  appName: {marginTop: 8},
  tagline: {textAlign: 'center'},
});
