import type {ReportReason} from '@restaurant-discount/contract';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** An open report. An admin's decision removes it. */
@Entity('report')
export class Report {
    @PrimaryColumn('bigint')
    reviewId!: string;

    @PrimaryColumn('bigint')
    memberId!: string;

    @Column('text')
    reason!: ReportReason;

    @Column('text')
    note!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
