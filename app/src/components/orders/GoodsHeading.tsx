import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, Row, Stack, Text } from '../common';
import { CommodityPicture } from '../common/CommodityPicture';

interface Props {
  goods: { commodity_id: string; grade: string };
  lines: (string | false | null)[];
  aside?: ReactNode;
}

export function GoodsHeading({ goods: { commodity_id, grade }, lines, aside }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <CommodityPicture commodityId={commodity_id} size={52} />
      <Stack gap="none" grow>
        <Row spread wrap gap="xs">
          <Text bold size="lead">
            {t('common.goods', { id: commodity_id, grade })}
          </Text>
          {aside}
        </Row>
        {lines.map((line) => !!line && <Hint key={line}>{line}</Hint>)}
      </Stack>
    </Row>
  );
}
