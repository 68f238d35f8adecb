import { addDays } from '@agri/core/rules/dates';
import { shortDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule, dayRule, priceRule } from '@agri/core/rules/fields';
import { GRADES } from '@agri/core/rules/quality';
import { LONGEST_WINDOW_DAYS } from '@agri/core/rules/trading';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPrices } from '@/api/market';
import { type Requirement, useEditRequirement, usePostRequirement } from '@/api/requirements';
import { announce } from '@/context/announcements';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/routes';
import { IconRow, Row } from '../common';
import {
  ChoiceField,
  chosen,
  CommodityField,
  DateField,
  FormSheet,
  NumberField,
  optional,
  RupeesField,
  useForm,
} from '../forms';
import { PriceRange } from '../lots/PriceRange';
import { DeliveryPlaceSheet, useUsualPlace } from '../market/DeliveryPlaceSheet';

const USUAL_WINDOW_DAYS = 14;

export function RequirementForm({ posted }: { posted?: Extract<Requirement, { view: 'buyer' }> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const post = usePostRequirement();
  const edit = useEditRequirement();
  const usualPlace = useUsualPlace();
  const [moving, setMoving] = useState(false);
  const form = useForm({
    initial: {
      commodity_id: posted?.commodity_id ?? '',
      grade: posted?.grade ?? 'A',
      qty: posted ? shortDecimal(posted.qty) : '',
      target_price: posted?.target_price ? shortDecimal(posted.target_price) : '',
      window_start: posted?.window_start ?? today,
      window_end: posted?.window_end ?? addDays(today, USUAL_WINDOW_DAYS),
      location: posted?.location,
    },
    rules: {
      commodity_id: chosen,
      qty: bulkQuantityRule,
      target_price: optional(priceRule),
      window_start: dayRule,
      window_end: dayRule,
    },
    check: ({ window_start, window_end }) => ({
      window_end: window_end < window_start && { problem: 'too_early', params: { earliest: window_start } },
    }),
    draft: posted ? undefined : 'new-requirement',
    onSubmit: async (values) => {
      const body = { ...values, target_price: values.target_price || null };
      if (posted) return edit.send({ params: { id: posted.id }, body }).then(navigation.goBack);
      const { id } = await post.send({ body });
      announce(t('requirements.posted'));
      navigation.replace('Requirement', { id });
    },
  });
  const prices = useOpenPrices(form.values.commodity_id, 'buyer').data;
  const place = form.values.location ?? usualPlace;
  const latest = addDays(today, LONGEST_WINDOW_DAYS);
  return (
    <FormSheet
      screen
      title={t(posted ? 'requirements.edit' : 'market.post')}
      form={form}
      submitLabel={t(posted ? 'common.save' : 'requirements.post')}
      onClose={navigation.goBack}
    >
      <Row align="flex-start">
        <CommodityField grow {...form.field('commodity_id')} />
        <ChoiceField
          grow
          label={t('common.gradeLabel')}
          options={GRADES.map((grade) => ({ value: grade, label: t('common.grade', { grade }) }))}
          {...form.field('grade')}
        />
      </Row>
      <NumberField label={t('common.quantity')} unit={t('common.quintalsUnit')} {...form.field('qty')} />
      <RupeesField
        label={t('requirements.targetPrice')}
        unit={t('common.perQuintal')}
        hint={t('requirements.targetHint')}
        {...form.field('target_price')}
      />
      {prices && <PriceRange prices={prices} />}
      <Row align="flex-start">
        <DateField
          grow
          label={t('requirements.windowStart')}
          min={today}
          max={latest}
          {...form.field('window_start')}
        />
        <DateField
          grow
          label={t('requirements.windowEnd')}
          min={today}
          max={latest}
          {...form.field('window_end')}
        />
      </Row>
      <IconRow
        icon="location-outline"
        title={t('market.deliverTo')}
        hint={place && `${place.line}, ${place.district}`}
        onPress={() => setMoving(true)}
      />
      {moving && (
        <DeliveryPlaceSheet
          place={place}
          onChoose={(location) => form.setAll({ location })}
          onClose={() => setMoving(false)}
        />
      )}
    </FormSheet>
  );
}
