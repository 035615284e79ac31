import type { ApiErrorCode } from '../../../api';

export const errors = {
  codes: {
    api_unreachable:
      'Agaseke can’t be reached. Check your connection and try again.',
    unknown_error: 'Something went wrong. Please try again.',
    invalid_request: 'Some details aren’t valid. Check them and try again.',
    body_too_large: 'That’s too much text to send. Shorten it and try again.',
    not_found: 'We couldn’t find this item. Go back and refresh.',
    rate_limited: 'Too many requests. Try again in {{retryAfter}}.',
    internal_error: 'Something went wrong on our side. Try again in a moment.',
    session_expired: 'Your session has ended. Sign in again.',
    phone_invalid:
      'That phone number isn’t valid. Enter 10\u00a0digits, like 0780 000 123.',
    phone_prefix_unsupported: '$t(common.phoneError.unsupportedPrefix)',
    code_resend_too_soon:
      'We just sent you a code. You can ask for another in {{retryAfter}}.',
    code_request_limit:
      'Too many codes were sent to this number. Try again in {{retryAfter}}.',
    code_incorrect: 'Wrong code. Check the SMS. {{attemptsLeft}}',
    code_expired: 'This code has expired. Ask for a new one.',
    code_attempts_exhausted: 'Too many wrong codes. Ask for a new one.',
    sms_unavailable: 'We couldn’t send the SMS. Try again in a moment.',
    verification_expired: 'Your verification has expired. Ask for a new code.',
    device_not_trusted:
      'We don’t recognize this phone. Verify your number with a code first.',
    account_not_found:
      'This number has no Agaseke account. Check it, or create an account.',
    phone_taken: 'This number already has an account. Sign in instead.',
    name_invalid: 'Enter your full name as it appears on your national ID.',
    name_too_long:
      'This name is too long. Use at most {{maxLength}}\u00a0characters.',
    national_id_invalid: 'A national ID has 16\u00a0digits. Check your card.',
    national_id_taken:
      'This national ID already has an account. Sign in with its phone number, or contact support.',
    national_id_mismatch:
      'This national ID doesn’t match the account. {{attemptsLeft}}',
    pin_reset_limit:
      'Too many attempts to reset your PIN. Try again in {{retryAfter}}.',
    pin_invalid: 'A PIN has 5\u00a0digits. Enter it again.',
    pin_too_simple:
      'This PIN is easy to guess. Avoid repeated or consecutive digits, like 11111 or 12345.',
    pin_incorrect: 'Wrong PIN. {{attemptsLeft}}',
    pin_unchanged: 'Your new PIN must differ from the current one.',
    pin_required: 'Enter your PIN once after a lock.',
    biometric_key_rejected:
      'Biometrics are now off. Enter your PIN, then turn them on again in Profile.',
    device_name_invalid: 'Enter a name of up to {{maxLength}}\u00a0characters.',
    deletion_blocked:
      'Your account can’t be deleted yet. See what to do first.',
    closing_transfer_unavailable:
      'This free transfer is only for a whole balance that is too small to send. Go back and check your balance.',
    account_locked:
      'Your account is locked after too many wrong PINs. Try again in {{retryAfter}}.',
    loan_product_unavailable:
      'This loan is no longer offered. Go back and choose another.',
    loan_term_invalid:
      'This term isn’t offered. Choose one of these, in months: {{terms}}.',
    loan_terms_changed:
      'The cost of this loan has changed. Check the key facts and confirm again.',
    loan_purpose_invalid:
      'Say what the loan is for, in at most {{maxLength}}\u00a0characters.',
    business_name_invalid:
      'Enter your business name, in at most {{maxLength}}\u00a0characters.',
    business_sales_invalid:
      'Enter monthly sales between {{minAmount}} and {{maxAmount}}.',
    tin_invalid: 'A TIN has 9\u00a0digits. Check it, or leave it empty.',
    loan_application_open:
      'You already have an application or a loan of this kind.',
    loan_installment_late:
      'Pay your late installment before you apply for another loan.',
    loan_blocked_by_pin_reset:
      'After a PIN reset, you can’t apply for a loan until the limit on your wallet ends.',
    loan_already_decided:
      'This application is no longer waiting for a decision.',
    loan_not_active: 'There is nothing to repay on this loan.',
    standing_order_day_invalid: 'Choose a day from 1 to {{maxDay}}.',
    amount_below_minimum:
      'This amount is too low. Enter between {{minAmount}} and {{maxAmount}}.',
    amount_above_maximum:
      'This amount is too high. Enter between {{minAmount}} and {{maxAmount}}.',
    insufficient_balance:
      'Your balance is too low. Add {{missingAmount}} to make this payment.',
    daily_limit_exceeded:
      'This is over your daily limit of {{limitAmount}}. You can still pay {{remainingAmount}} today. The limit starts again at midnight.',
    pin_reset_cap_exceeded:
      'After a PIN reset, payments are limited to {{limitAmount}} a day. You can still pay {{remainingAmount}} today.',
    wallet_frozen:
      'Your wallet is frozen. You can receive money, but not pay. Contact support to unfreeze it.',
    wallet_closed: 'This wallet is closed. Contact support for help.',
    total_changed:
      'The total is now {{totalAmount}}. Nothing was paid. Check it and confirm again.',
    idempotency_key_reused:
      'An earlier version of this payment was already sent. Check History before you pay again.',
    idempotency_key_voided:
      'This payment was cancelled and no money moved. You can start it again.',
    provider_unavailable:
      'The provider isn’t answering. No money moved. Try again in a few minutes.',
    date_range_invalid: 'The start date must not be after the end date.',
    statement_range_too_long:
      'A statement covers at most {{maxMonths}}\u00a0months. Choose a shorter period.',
    statement_too_large:
      'A PDF holds at most {{maxRows}} transactions. Choose a shorter period, or CSV.',
    bundle_unavailable: 'This bundle is no longer on sale. Choose another one.',
    bundle_price_changed:
      'This bundle now costs {{priceAmount}}. Choose it again to buy it at the new price.',
    bundle_network_mismatch:
      'This bundle is for the other network. Choose one for this number’s network.',
    tax_reference_invalid:
      'A tax reference has only digits. Enter the Doc ID from your declaration.',
    tax_reference_not_found:
      'We couldn’t find this reference. Enter the Doc ID from your declaration, not your TIN.',
    tax_already_paid: 'This tax is already paid. Nothing is due.',
    tax_above_limit:
      'This tax can’t be paid here: one payment is at most {{maxAmount}}. Pay it at a bank.',
    tax_payment_pending:
      'A payment for this reference is still being processed. Wait for its result before paying again.',
    tax_bill_changed:
      'Another payment was just made for this reference, so yours wasn’t sent. Check what is still due.',
    meter_invalid:
      'That isn’t a meter number. Enter the digits on your meter, usually 11.',
    meter_not_found:
      'We couldn’t find this meter. Check the number and try again.',
    recipient_is_self: 'That’s your own number. Enter someone else’s.',
    recipient_has_no_wallet: 'This number has no Agaseke wallet.',
    recipient_not_found:
      'We couldn’t find this account. Check the number and try again.',
    account_number_invalid:
      'An account number has {{minLength}} to {{maxLength}}\u00a0digits. Check it and try again.',
    institution_unavailable:
      'This bank or e-wallet isn’t available. Choose another.',
    request_reason_required: 'Say what the money is for.',
    request_limit_reached:
      'You already have {{maxCount}} open requests to this person. Wait for an answer, or cancel one.',
    request_expired:
      'This request has expired, and no money moved. Ask for a new one.',
    request_not_pending:
      'This request was already paid, declined or cancelled.',
    requester_unavailable:
      'The sender of this request can no longer be paid. No money moved.',
    ticket_subject_invalid:
      'Enter a subject of at most {{maxLength}}\u00a0characters.',
    ticket_body_invalid:
      'Enter a message of at most {{maxLength}}\u00a0characters.',
    ticket_message_limit:
      'This conversation has reached {{maxCount}} messages. Please start a new one.',
    attachment_limit: 'You can attach at most {{maxCount}} files.',
    attachment_too_large:
      'We can’t attach a file that large. Each file can be at most {{maxMegabytes}}\u00a0MB.',
    attachment_type_unsupported:
      'Attach only pictures (JPEG, PNG, WebP) or PDF files.',
    note_too_long:
      'The note is too long. Use at most {{maxLength}}\u00a0characters.',
    nickname_invalid: 'Enter a nickname of 1 to {{maxLength}}\u00a0characters.',
    saved_recipient_limit:
      'You can save up to {{maxCount}} recipients. Remove one in Profile first.',
    token_resend_unavailable:
      'The SMS can be resent 3\u00a0times, within 24\u00a0hours. Copy the token from this receipt instead.',
    api_key_invalid: 'This API key isn’t valid. Contact support for a new one.',
    merchant_not_found:
      'No merchant has this code. Check it with the merchant.',
    agent_not_found: 'No agent has this code. Check it with the agent.',
    cashout_already_active:
      'You already have a withdrawal code. Use it or cancel it first.',
    cashout_not_found:
      'There is no withdrawal for this number with this agent.',
    cashout_not_active:
      'This withdrawal code is no longer active. Check History for the result.',
    cashout_code_incorrect: 'Wrong withdrawal code. {{attemptsLeft}}',
  } satisfies Record<ApiErrorCode, string>,
  attemptsLeft_one: '{{count}} attempt left.',
  attemptsLeft_other: '{{count}} attempts left.',
  duration: {
    seconds_one: '{{count}}\u00a0second',
    seconds_other: '{{count}}\u00a0seconds',
    minutes_one: '{{count}}\u00a0minute',
    minutes_other: '{{count}}\u00a0minutes',
    hours_one: '{{count}}\u00a0hour',
    hours_other: '{{count}}\u00a0hours',
  },
};
