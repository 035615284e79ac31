auth:
  code:
    sign_in: '{{.Code}} is your Agaseke code. It is valid for {{.Minutes}} minutes. Never share it: we will never ask for it.'
    reset_pin: '{{.Code}} is the code to reset your Agaseke PIN. It is valid for {{.Minutes}} minutes. Never share it: we will never ask for it.'
  newDevice: 'Agaseke: a new device signed in to your account on {{dateTime .Time}}. If it was not you, reset your PIN and contact support now.'
  pinReset: 'Agaseke: your PIN was reset on {{dateTime .Time}}. If it was not you, contact support now.'
  pinChanged: 'Agaseke: your PIN was changed on {{dateTime .Time}}. If it was not you, reset your PIN and contact support now.'
