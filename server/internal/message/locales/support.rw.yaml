ticket:
  answered:
    title: Abashinzwe ubufasha bagusubije
    body: 'Ubutumwa bwawe “{{.Subject}}” bwasubijwe.'
    sms: 'Agaseke: ubutumwa bwawe nimero {{.Number}} bwasubijwe. Fungura porogaramu usome igisubizo.'
