loan:
  approved:
    title: Loan approved
    body: 'Your loan is approved and {{amount .ReceivedAmount}} is in your wallet. First installment: {{amount .InstallmentAmount}} on {{date .DueDate}}. Loan {{.Reference}}'
  rejected:
    title: Loan not approved
    body: 'Your application {{.Reference}} for {{amount .Amount}} was not approved. Reason: {{.Reason}}'
  reminder:
    title: Installment due soon
    body: '{{amount .Amount}} is due on {{date .DueDate}}. Loan {{.Reference}}'
  late:
    title: Installment late
    body: '{{amount .Amount}} was due on {{date .DueDate}}. Please repay it now; there is no late fee. Loan {{.Reference}}'
  closed:
    title: Loan repaid
    body: 'You have repaid your loan of {{amount .Amount}} in full. Thank you. Loan {{.Reference}}'
  standing_order_paid:
    title: Standing order paid
    body: 'Your standing order paid {{amount .Amount}}. Left to pay: {{amount .OutstandingAmount}}. Loan {{.Reference}}'
  standing_order_missed:
    title: Standing order not paid
    body: >-
      Your standing order could not pay {{amount .Amount}}:
      {{if eq .Cause "wallet_frozen"}}your wallet is frozen{{else if eq .Cause "daily_limit_exceeded"}}it is over your daily limit{{else}}your balance is too low{{end}}.
      {{if .IsRetrying}}We will try again every hour today.{{else}}Please repay in the app.{{end}} Loan {{.Reference}}
payment:
  partner_fee:
    in:
      title: Partner fees received
      body: 'Your partner fees for {{month .Counterparty}}, {{amount .Amount}}, are in your wallet. Ref {{.Reference}}'
    out:
      title: Loan fee paid
      body: 'You paid the {{amount .Amount}} fee of sponsored loan {{.Counterparty}}. Ref {{.Reference}}'
