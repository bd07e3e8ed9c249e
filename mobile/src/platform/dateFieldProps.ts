export interface DateFieldProps {
  label: string;
  /** `date` holds a `YYYY-MM-DD` day and `datetime` an ISO instant. Empty until one is chosen. */
  mode: 'date' | 'datetime';
  value: string;
  onChange: (value: string) => void;
  /** Where the picker opens while the field is empty. */
  near?: string;
  error?: string;
}
