sms.sign_in_code: "{{.Code}} is your Areesh code. Never share it, not even with our team."
passkey.default_name: Passkey
error.invalid_phone: Enter an Omani mobile number, such as 9212 3456.
error.code_incorrect: That code isn't right. Check the message and try again.
error.code_expired: That code has expired. Ask for a new one.
error.code_exhausted: Too many wrong tries. Ask for a new code.
error.code_too_soon: We've just sent you a code. Wait a minute before asking for another.
error.too_many_codes:
  one: You've asked for too many codes. Try again in a minute.
  other: You've asked for too many codes. Try again in {{.Count}} minutes.
error.code_not_sent: We couldn't send your code. Please try again.
error.passkey_refused: We couldn't verify that passkey. Try again, or sign in with a code.
error.passkey_exists: This passkey has already been added.
error.too_many_passkeys: You've reached the limit of {{.Limit}} passkeys. Remove one first.
