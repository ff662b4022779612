import { FormTextField } from './TextField.js';

/** The `email` field of a form. */
export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}
