ticket:
  answered:
    title: Support replied
    body: 'There is an answer to your message “{{.Subject}}”.'
    sms: 'Agaseke: support replied to your message no. {{.Number}}. Open the app to read the answer.'
