auth:
  code:
    sign_in: '{{.Code}} est votre code Agaseke, valable {{.Minutes}} minutes. Ne le partagez pas : nous ne le demanderons jamais.'
    reset_pin: '{{.Code}} est le code pour réinitialiser votre PIN Agaseke, valable {{.Minutes}} minutes. Ne le partagez pas : nous ne le demanderons jamais.'
  newDevice: "Agaseke : connexion depuis un nouvel appareil le {{dateTime .Time}}. Si ce n'est pas vous, réinitialisez votre PIN et contactez l'assistance."
  pinReset: "Agaseke : votre PIN a été réinitialisé le {{dateTime .Time}}. Si ce n'est pas vous, contactez vite l'assistance."
  pinChanged: "Agaseke : votre PIN a été changé le {{dateTime .Time}}. Si ce n'est pas vous, réinitialisez-le et contactez l'assistance."
