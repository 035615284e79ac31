notification:
  sms: 'Agaseke: {{.Text}}'
