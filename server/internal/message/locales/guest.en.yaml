guest:
  delivered:
    airtime: 'Agaseke: {{amount .Amount}} of airtime sent to {{.Account}} on {{dateTime .Time}}. Fee {{amount .Fee}}. Ref {{.Reference}}'
    electricity: 'Agaseke: {{amount .Amount}} of electricity bought for meter {{.Account}} on {{dateTime .Time}}. Fee {{amount .Fee}}. Ref {{.Reference}}'
  not_collected: 'Agaseke: your purchase of {{amount .Total}} for {{.Account}} did not go through. No money was taken. Ref {{.Reference}}'
  refund_owed: 'Agaseke: your purchase for {{.Account}} failed. We owe you {{amount .Total}} and will send an SMS when it is refunded. Ref {{.Reference}}'
  refunded: 'Agaseke: your purchase for {{.Account}} failed. We refunded {{amount .Total}} to your mobile money account. Ref {{.Reference}}'
