import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../functions/domain/bookingText.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Icon } from '../components/base/Icon.js';
import { SectionLabel } from '../components/base/Layout.js';
import { Text } from '../components/base/Text.js';
import { DATA_SOURCE_GROUPS } from '../components/settings/dataSources.js';
import { SettingsGroup, SettingsRow } from '../components/settings/SettingsGroup.js';
import { useOpenLink } from '../hooks/useOpenLink.js';
import { colors } from '../styles/tokens.js';

function SourceRow({ publisher, attribution, license: { name, url } }) {
  const { openWebLink } = useOpenLink();
  const lines = attribution?.includes(name) ? [attribution] : [attribution, name];
  const linkProps = url && {
    role: 'link',
    trailing: <Icon name="open-outline" size={18} color={colors.accent} />,
    onPress: () => openWebLink(url),
  };
  return <SettingsRow title={publisher} subtitle={joinFacts(...lines)} {...linkProps} />;
}

export function DataCreditsScreen() {
  return (
    <Screen title="Data credits">
      <ScrollBody>
        <Text color={colors.secondaryText} style={styles.inset}>
          Fellowfare is built on open data, which we have selected, cross-checked and reformatted.
          None of these publishers endorses the app. Tap one to read its license.
        </Text>
        {DATA_SOURCE_GROUPS.map(({ title, sources, note }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <SettingsGroup>
              {sources.map((source) => (
                <SourceRow key={source.publisher} {...source} />
              ))}
            </SettingsGroup>
            {Boolean(note) && (
              <Text variant="caption" style={styles.inset}>
                {note}
              </Text>
            )}
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: 4 },
});
