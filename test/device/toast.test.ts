import { AccessibilityInfo } from 'react-native';
import { showSuccessToast } from '@/utils/toast';

it('announces a toast to the screen reader', () => {
  showSuccessToast('Payment recorded');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Payment recorded');
});
