package main

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/database"
	"agaseke/server/internal/phone"
)

const maxCatalogLabelLength = 40

func (f commandFactory) newNetworkCommand() *cobra.Command {
	return newGroupCommand("network", "Manage the mobile networks' labels",
		f.newQuery("list", "List the networks with their labels and prefixes", listNetworks),
		f.newChange("label <network> <label>", "Set the name under which the app shows a network", setNetworkLabel),
	)
}

func listNetworks(ctx context.Context, call invocation) error {
	networks, err := catalog.ListNetworks(ctx, call.DB)
	call.printRow("NETWORK", "LABEL", "PREFIXES")
	for _, network := range networks {
		call.printRow(network.Code, network.Label, strings.Join(phone.Prefixes[network.Code], " "))
	}
	return err
}

func setNetworkLabel(ctx context.Context, tx *database.Tx, call invocation) error {
	network := phone.Network(call.args[0])
	if err := checkNetwork(network); err != nil {
		return err
	}
	label, err := parseCatalogLabel("label", call.args[1])
	if err != nil {
		return err
	}
	_, err = gorm.G[catalog.Network](tx.DB).Where("code = ?", network).Update(ctx, "label", label)
	call.printRow(network, label)
	return err
}

func checkNetwork(network phone.Network) error {
	if _, exists := phone.Prefixes[network]; !exists {
		return fmt.Errorf("network %q is not %s or %s", network, phone.NetworkA, phone.NetworkB)
	}
	return nil
}

// parseCatalogLabel collapses the white space of text and checks its length.
func parseCatalogLabel(argumentName, text string) (string, error) {
	label := strings.Join(strings.Fields(text), " ")
	if length := utf8.RuneCountInString(label); length < 1 || length > maxCatalogLabelLength {
		return "", fmt.Errorf("%s has %d characters, expected 1 to %d", argumentName, length, maxCatalogLabelLength)
	}
	return label, nil
}
