import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExpandableImage } from '@/components/images/ExpandableImage';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';

import { SectionHeading } from '../SectionHeading';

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
      <SectionHeading>{image.label}</SectionHeading>
      <ExpandableImage
        {...image}
        contentFit="contain"
        style={styles.plan}
        onExpand={() => navigation.navigate('ImageViewer', { images: [image] })}
      />
    </>
  );
}

const styles = StyleSheet.create({ plan: { aspectRatio: 3 / 2 } });
