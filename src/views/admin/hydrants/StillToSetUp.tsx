import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HydrantLoad } from '../../../../domain/schemas/admin';
import { Card, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';
import { useCity } from '../../../store/queries/city';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import { WriteButton } from '../../shared/page/WriteButton';

const text = admin.overview.missing;
const screenFor = { tariff: 'Tariff', clerk: 'StaffMember', tanker: 'HydrantFleet' } as const;

function Gap({ words, children }: { words: string; children?: ReactNode }) {
  return (
    <Wrap spread>
      <Text>{words}</Text>
      <Wrap>{children}</Wrap>
    </Wrap>
  );
}

/** A paused hydrant needs nothing. */
export const isUnready = ({ active, missing }: HydrantLoad): boolean => active && missing.length > 0;

/** What the city lacks for a booking to reach a gate, each with the way to add it. */
export function StillToSetUp({ hydrants }: { hydrants: HydrantLoad[] }) {
  const open = useOpen();
  const { helpline, tripLinks } = useCity();
  const unready = hydrants.filter(isUnready);
  if (unready.length === 0 && helpline && tripLinks) return null;
  return (
    <View style={styles.below}>
      <Card title={text.title}>
        {unready.map(({ id, name, missing }) => (
          <Gap key={id} words={text.atHydrant(name, missing)}>
            {missing.map((need) => (
              <WriteButton
                key={need}
                kind="plain"
                label={text.add[need]}
                onPress={() => open(screenFor[need], { hydrantId: id })}
              />
            ))}
          </Gap>
        ))}
        {!helpline && (
          <Gap words={text.helpline}>
            <WriteButton kind="plain" label={text.addHelpline} onPress={() => open('City')} />
          </Gap>
        )}
        {!tripLinks && <Gap words={text.publicUrl} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ below: { paddingBottom: metrics.gap } });
