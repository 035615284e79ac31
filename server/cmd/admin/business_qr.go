package main

import (
	"context"
	"errors"
	"os"

	"github.com/spf13/cobra"

	"agaseke/server/internal/emvqr"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/payment"
)

func (c businessCommands) newQRCommand() *cobra.Command {
	var amount int64
	command := c.newBusinessQuery("qr <code> <file.svg>", "Write its QR code as a printable A5 page, to a new file",
		func(_ context.Context, call invocation, business merchant.Business) error {
			if err := payment.CheckAmount(amount, 0, payment.MaxAmount); err != nil {
				return err
			}
			file, err := os.OpenFile(call.args[1], os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
			if err != nil {
				return err
			}
			code := emvqr.Code{MerchantCode: business.Code, Name: business.Name, City: business.City, Amount: amount}
			call.printRow(code.Encode())
			return errors.Join(code.WritePoster(file), file.Close())
		})
	command.Flags().Int64Var(&amount, "amount", 0, "a fixed amount in RWF; without it, the payer enters the amount")
	return command
}
