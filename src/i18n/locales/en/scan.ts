export const scan = {
  title: 'Scan to pay',
  instruction: 'Point the camera at an Agaseke QR code',
  lookingUp: 'Checking the code…',
  scanAgain: 'Scan again',
  turnTorchOn: 'Turn on the torch',
  turnTorchOff: 'Turn off the torch',
  enterCode: 'Enter merchant code',
  codeHint: 'The 6\u00a0digits under the merchant’s QR code.',
  errors: {
    notPaymentCode:
      'Not a payment code. Look for the Agaseke QR code, or enter the merchant code.',
    otherNetwork:
      'This code belongs to another payment network. Ask for the Agaseke code.',
    codeLength: 'Enter the 6\u00a0digits of the code.',
  },
  camera: {
    denied: {
      title: 'Allow the camera to scan',
      message:
        'Agaseke uses the camera only to read QR codes. It takes no photos.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message: 'To scan QR codes, allow the camera for Agaseke in Settings.',
      action: 'Open Settings',
    },
    unavailable: {
      title: 'The camera didn’t start',
      message: 'You can still pay with the merchant code.',
      action: '$t(common.tryAgain)',
    },
  },
  receive: {
    title: 'Receive money',
    action: 'Receive',
    codeLabel: 'Your QR code',
    instruction: 'Anyone with Agaseke can scan this code to send you money.',
    received: '{{amount}} received from {{name}} · {{time}}',
    copyNumber: 'Copy my number',
  },
};
