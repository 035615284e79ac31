payment:
  reversal:
    in:
      title: Payment reversed
      body: 'Payment {{.OriginalReference}} to {{.Counterparty}} was reversed. {{amount .Amount}} is back in your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
    out:
      title: Payment reversed
      body: 'Payment {{.OriginalReference}} from {{.Counterparty}} was reversed. {{amount .Amount}} was taken from your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
wallet:
  frozen:
    title: Wallet frozen
    body: Your wallet is frozen. You can receive money, but you cannot pay. Contact support for help.
  unfrozen:
    title: Wallet active again
    body: Your wallet is no longer frozen. You can pay again.
  limitChanged:
    title: Daily limit changed
    body: Your daily limit is now {{amount .DailyLimit}}.
  capLifted:
    title: Identity verified
    body: We have verified your identity after your PIN reset. Your daily limit is {{amount .DailyLimit}} again.
