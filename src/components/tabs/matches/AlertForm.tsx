import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDistricts} from '../../../../domain/locations';
import {
  TIME_RANGES,
  type AlertSettings,
} from '../../../../domain/matches/alerts';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useAlertForm} from '../../../hooks/matches/useAlertSettings';
import Button from '../../ui/Button';
import Checkbox from '../../ui/Checkbox';
import ChipGroup from '../../ui/ChipGroup';
import CityField from '../../ui/CityField';
import Footer from '../../ui/Footer';
import FormControl from '../../ui/FormControl';
import FormError from '../../ui/FormError';
import Hint from '../../ui/Hint';
import InfoCard from '../../ui/InfoCard';
import {toOptions} from '../../ui/OptionSheet';
import ScrollContent from '../../ui/ScrollContent';

export default function AlertForm({
  savedSettings,
}: {
  savedSettings: AlertSettings | null;
}): ReactElement {
  const {t} = useTranslation();
  const {isMinor} = useOwnProfile();
  const {form, save} = useAlertForm(savedSettings);
  const {control} = form;
  const city = useWatch({control, name: 'city'});
  return (
    <>
      <ScrollContent>
        <InfoCard
          icon={BellRing}
          iconColor={savedSettings ? 'accent' : 'muted'}
          title={t(
            savedSettings ? 'matches.alerts.isOn' : 'matches.alerts.isOff',
          )}
          message={t('matches.alerts.explanation')}
        />
        {isMinor && (
          <Hint icon={ShieldCheck} text={t('matches.alerts.minorHint')} />
        )}
        <FormControl control={control} name="timeRanges">
          {props => (
            <ChipGroup
              {...props}
              label={t('matches.alerts.times')}
              hint={t('matches.alerts.timesHint')}
              options={TIME_RANGES.map(value => ({
                value,
                label: t(`matches.alerts.timeRanges.${value}`),
              }))}
            />
          )}
        </FormControl>
        <View>
          <FormControl control={control} name="isKeeperOnly">
            {props => (
              <Checkbox {...props} label={t('matches.alerts.keeperOnly')} />
            )}
          </FormControl>
          <FormControl control={control} name="sendsEmail">
            {props => (
              <Checkbox
                {...props}
                label={t('matches.alerts.sendsEmail')}
                description={t('matches.alerts.sendsEmailHint')}
              />
            )}
          </FormControl>
        </View>
        <FormControl control={control} name="city">
          {props => (
            <CityField
              {...props}
              onChange={newCity => {
                props.onChange(newCity);
                if (newCity !== city) {
                  form.setValue('districts', []);
                }
              }}
            />
          )}
        </FormControl>
        <FormControl control={control} name="districts">
          {props => (
            <ChipGroup
              {...props}
              label={t('matches.fields.districts')}
              options={toOptions(getDistricts(city))}
            />
          )}
        </FormControl>
      </ScrollContent>
      <Footer>
        <FormError control={control} hasFieldSummary />
        <Button
          label={t(savedSettings ? 'common.save' : 'matches.alerts.turnOn')}
          isLoading={save.isPending}
          onPress={form.handleSubmit(save.run)}
        />
        {savedSettings && (
          <Button
            variant="text"
            size="small"
            label={t('matches.alerts.turnOff')}
            onPress={() => save.run(null)}
          />
        )}
      </Footer>
    </>
  );
}
