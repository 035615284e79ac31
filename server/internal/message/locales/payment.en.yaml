payment:
  token: "Agaseke: {{if gt .TokenCount 1}}enter these tokens in order{{else}}your token{{end}}:\n{{.Tokens}}\n{{decimal .Units}} kWh for meter {{.Meter}}, {{amount .Amount}}. Ref {{.Reference}}"
  topup:
    in:
      title: Money added
      body: '{{amount .Amount}} added from {{.Counterparty}} on {{dateTime .Time}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
  airtime:
    out:
      title: Airtime sent
      body: '{{amount .Amount}} of airtime sent to {{.Counterparty}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
  electricity:
    out:
      title: Electricity paid
      body: '{{amount .Amount}} of electricity bought for {{.Counterparty}} on {{dateTime .Time}}. Fee {{amount .Fee}}. New balance {{amount .Balance}}. Ref {{.Reference}}'
  failed:
    in:
      title: Money not added
      body: '{{amount .Amount}} could not be collected from {{.Counterparty}}. No money was taken. Ref {{.Reference}}'
    out:
      title: Payment failed
      body: 'Your payment to {{.Counterparty}} failed. {{amount .Total}} is back in your wallet. New balance {{amount .Balance}}. Ref {{.Reference}}'
