package main

import (
	"context"
	"fmt"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/spf13/pflag"
	"gorm.io/gorm"

	"agaseke/server/internal/input"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// francsPattern accepts separators only between groups of three, so that 500.50 is not read as 50050.
var (
	francsPattern   = regexp.MustCompile(`^(\d+|\d{1,3}([,.\pZ]\d{3})+)$`)
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// parseFrancs reads whole francs, with or without thousands separators.
func parseFrancs(argumentName, text string, maxAmount int64) (int64, error) {
	amount, err := strconv.ParseInt(nonDigitPattern.ReplaceAllString(text, ""), 10, 64)
	if !francsPattern.MatchString(input.NormalizeText(text)) || err != nil || amount > maxAmount {
		return 0, fmt.Errorf("%s %q is not a whole number of francs from 0 to %d", argumentName, text, maxAmount)
	}
	return amount, nil
}

func parseUUID(argumentName, text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, fmt.Errorf("%s %q is not an ID: %w", argumentName, text, err)
	}
	return id, nil
}

// getCustomer returns the open account of a phone number in any usual spelling.
func getCustomer(ctx context.Context, db *gorm.DB, phoneText string) (user.User, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return user.User{}, err
	}
	return user.GetByPhone(ctx, db, number)
}

// copyIfChanged stores value in target if the command line has the flag called name.
func copyIfChanged[Value any](flags *pflag.FlagSet, name string, target *Value, value Value) {
	if flags.Changed(name) {
		*target = value
	}
}
