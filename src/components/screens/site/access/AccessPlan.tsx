import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpandableImage } from '@/components/images/ExpandableImage';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';

export function AccessPlan({ url }: { url: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (url === null) {
    return (
      <Card>
        <IconParagraph
          icon="sign-direction"
          title={t('site.access.noPlanTitle')}
          body={t('site.access.noPlanMessage')}
        />
      </Card>
    );
  }
  const image = { url, label: t('site.access.plan') };
  return (
    <>
      <View style={styles.heading}>
        <SectionHeading>{image.label}</SectionHeading>
        <IconText icon="arrow-expand">{t('site.access.enlargeHint')}</IconText>
      </View>
      <ExpandableImage
        {...image}
        contentFit="contain"
        hasBadge={false}
        style={styles.plan}
        onExpand={() => navigation.navigate('ImageViewer', { images: [image] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  plan: { aspectRatio: 3 / 2 },
});
