notification:
  sms: 'Agaseke : {{.Text}}'
