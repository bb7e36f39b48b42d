import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { understoodColumns } from '@/documents/import/understood';
import { useLocale } from '@/hooks/useLocale';
import { IMPORT_KINDS } from '@/models/importColumns';
import { palette } from '@/theme';

export function ImportHelp(): ReactElement {
  const locale = useLocale();
  const { csv } = locale.t;
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) return <Button icon="help-circle-outline" label={csv.help} onPress={() => setOpen(true)} />;
  return (
    <>
      <AppText>{csv.helpText}</AppText>
      {IMPORT_KINDS.map((kind) => (
        <Card key={kind} title={csv.kind[kind]}>
          {understoodColumns(kind, locale).map(({ label, headings, words }) => (
            <View key={label}>
              <AppText variant="strong">{label}</AppText>
              {headings.length > 0 && (
                <AppText variant="small">{csv.alsoCalled(headings.join(', '))}</AppText>
              )}
              {words.length > 0 && (
                <AppText variant="small" color={palette.text}>
                  {words.join(' · ')}
                </AppText>
              )}
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}
