ticket:
  answered:
    title: L’assistance a répondu
    body: 'Votre message « {{.Subject}} » a reçu une réponse.'
    sms: "Agaseke : l'assistance a répondu à votre message no {{.Number}}. Ouvrez l'application pour lire la réponse."
