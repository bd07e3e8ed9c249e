import { defineText } from '../defineText';

export const useFormText = defineText(
  {
    checkFields: 'Check the marked fields',
    discardTitle: 'Discard what you entered?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    choose: 'Choose',
    clear: 'Clear: %{label}',
    optional: '%{label} (optional)',
  },
  {
    checkFields: 'راجع الحقول المحددة',
    discardTitle: 'هل تريد تجاهل ما أدخلته؟',
    discard: 'تجاهل',
    keepEditing: 'متابعة التعديل',
    choose: 'اختر',
    clear: 'مسح %{label}',
    optional: '%{label} (اختياري)',
  },
);
