import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FormInput } from '../../../components/ui/FormInput';
import { PermissionGuidance } from '../../../components/ui/PermissionGuidance';
import { showToast } from '../../../components/ui/overlays';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useSettingsStore } from '../../../store/settings';
import { createStyles } from '../../../theme/createStyles';
import { logError } from '../../../utils/logError';
import { findNearestCity, suggestCities } from './cities';
import type { OccasionValues } from './occasionSchema';

type LocationStatus = 'idle' | 'locating' | 'denied';

/** A free-text city with bundled suggestions. The coordinates behind "nearest city" never leave the device. */
export function CityField({ control }: { control: Control<OccasionValues> }): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const { location, permissions } = useAdapters();
  const language = useSettingsStore((state) => state.language);
  const { field } = useController({ control, name: 'city' });
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');
  const isLocating = locationStatus === 'locating';

  const fillNearestCity = async (): Promise<void> => {
    setLocationStatus('locating');
    if ((await permissions.requestPermission('location')) === 'denied') {
      setLocationStatus('denied');
      return;
    }
    const city = await location
      .getCoordinates()
      .then(findNearestCity, (error) => logError('getCoordinates', error));
    setLocationStatus('idle');
    if (city) {
      field.onChange(city[language]);
    } else {
      showToast(t('form.locationFailed'), 'info');
    }
  };

  return (
    <View style={styles.container}>
      <FormInput
        control={control}
        name="city"
        icon="map-marker-outline"
        label={t('form.city')}
        placeholder={t('form.cityPlaceholder')}
      />
      <ChipRow style={styles.suggestions}>
        <Chip
          icon="crosshairs-gps"
          tint="green"
          label={t(isLocating ? 'form.locating' : 'form.nearestCity')}
          isDisabled={isLocating}
          onPress={fillNearestCity}
        />
        {suggestCities(field.value, language).map((name) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </ChipRow>
      {locationStatus === 'denied' && (
        <PermissionGuidance
          isInline
          icon="map-marker-off-outline"
          title={t('form.locationDeniedTitle')}
          message={t('form.locationDeniedMessage')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
  suggestions: { marginHorizontal: -spacing.gutter },
}));
