package main

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

var percentPattern = regexp.MustCompile(`^(\d{1,3})(?:[.,](\d{1,2}))? ?%?$`)

// percentFlag is a pflag.Value that reads a percentage, such as 1.75, as basis points.
type percentFlag int64

func (p *percentFlag) Set(text string) error {
	match := percentPattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil {
		return fmt.Errorf("%q is not a percentage with at most two decimals, such as 1.75", text)
	}
	basisPoints, err := strconv.ParseInt(match[1]+(match[2] + "00")[:2], 10, 64)
	*p = percentFlag(basisPoints)
	return err
}

func (p *percentFlag) String() string { return formatPercent(int64(*p)) }

func (*percentFlag) Type() string { return "percent" }

func formatPercent(basisPoints int64) string {
	return fmt.Sprintf("%d.%02d%%", basisPoints/100, basisPoints%100)
}
